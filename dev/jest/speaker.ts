import { act, fireEvent, screen } from '@testing-library/react-native';
import { audio, resetAudio } from 'expo-audio';
import { AppState } from 'react-native';

beforeEach(() => {
  resetAudio();
  AppState.currentState = 'active';
});

/** The players that can be heard. */
export const sounding = () => audio.players.filter(({ playing, volume }) => playing && volume > 0);

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const moveAppTo = (state) =>
  act(() => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });

/** The phone itself changes a player, as its lock screen or a call would, and reports that. */
export const fromPhone = (player, changes) => act(() => Object.assign(player, changes).emit({ ...changes }));
