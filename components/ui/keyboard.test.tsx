import { TextInput } from 'react-native';
import { revealFocusedField } from './keyboard';

const endingAt = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });

/** The area ends at 400, and is scrolled by 50. */
function scrollsFor(field, inside = true) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const area = { ...endingAt(400), scrollTop: 50, contains: () => inside };
  const scrollTo = jest.fn();
  revealFocusedField({ getNativeScrollRef: () => area, scrollTo });
  return scrollTo.mock.calls.flat();
}

test('a field under the keyboard is lifted clear, with room for its error', () => {
  expect(scrollsFor(endingAt(600))).toEqual([{ y: 282 }]);
});

test('nothing moves for a field in view, a field of another area, or no field', () => {
  expect([scrollsFor(endingAt(300)), scrollsFor(endingAt(600), false), scrollsFor(null)].flat()).toEqual([]);
});
