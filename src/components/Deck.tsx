import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow } from './flexStyles';

interface Props {
  /** Kept the same, none renders on a change of `shown`. */
  faces: ReadonlyMap<string, ReactNode>;
  shown: string;
  /** Of the face that shows. */
  testID?: string;
}

/** Shows one of several faces, and is as tall as the tallest, so that showing another moves nothing. */
export function Deck({ faces, shown, testID }: Props) {
  return (
    <View style={flow.row}>
      {[...faces].map(([key, face]) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={key !== shown}
          testID={key === shown ? testID : undefined}
          style={[styles.face, key !== shown && styles.hidden]}
        >
          {face}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { width: '100%', marginRight: '-100%' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
