import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CueSet } from '@shared/body/vocabulary';
import type { Anatomy } from '@shared/contracts/dog';
import { useReducedMotion } from '../motion';
import { blendPoses, type Pose, poseFor } from './poses';
import { bustShapes, figureShapes } from './shapes';

interface Props {
  /** A part that is `not_visible` is dimmed; one left out is drawn at rest. */
  cues: CueSet;
  anatomy?: Anatomy;
  width: number;
  /** Frames the head alone. */
  closeUp?: boolean;
}

const EASE_MS = 320;

function useEasedPose(target: Pose): Pose {
  const still = useReducedMotion();
  const [pose, setPose] = useState(target);
  const shown = useRef(target);
  const goal = JSON.stringify(target);

  useEffect(() => {
    const from = shown.current;
    if (still || JSON.stringify(from) === goal) return;
    const to: Pose = JSON.parse(goal);
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function step() {
      const time = Math.min(1, (performance.now() - startedAt) / EASE_MS);
      shown.current = blendPoses(from, to, 1 - (1 - time) ** 3);
      setPose(shown.current);
      if (time < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [goal, still]);

  return still ? target : pose;
}

/** Decoration only: whatever it shows is also said in words beside it. */
export function DogFigure({ cues, anatomy = {}, width, closeUp }: Props) {
  const pose = useEasedPose(poseFor(cues, anatomy));
  const [x = 0, y = 0] = pose.head;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * 168) / 230}
        viewBox={closeUp ? `${x - 45} ${y - 43} 100 73` : '0 0 230 168'}
      >
        {(closeUp ? bustShapes : figureShapes)(pose, cues, anatomy).map((shape, index) => (
          <Path key={index} {...shape} strokeWidth={1.3} strokeLinecap="round" />
        ))}
      </Svg>
    </View>
  );
}
