import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { flow } from './flexStyles';

interface Props {
  /** Kept the same, none renders on a change of `shown`. */
  faces: ReadonlyMap<string, ReactNode>;
  shown: string;
  /** Of the face that shows. */
  testID?: string;
}

type FaceProps = Pick<Props, 'testID'> & { hidden: boolean; children: ReactNode };

const Face = memo(function ({ hidden, testID, children }: FaceProps) {
  return (
    <View
      collapsable={false}
      aria-hidden={hidden}
      testID={hidden ? undefined : testID}
      style={[styles.face, hidden ? styles.hidden : styles.shown]}
    >
      {children}
    </View>
  );
});

/** Shows one of several faces, and is as tall as the tallest, so that showing another moves nothing. */
export function Deck({ faces, shown, testID }: Props) {
  return (
    <View style={flow.row}>
      {[...faces].map(([key, face]) => (
        <Face key={key} hidden={key !== shown} testID={testID}>
          {face}
        </Face>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { width: '100%', marginRight: '-100%' },
  hidden: { opacity: 0 },
  // So that it gets the taps.
  shown: { zIndex: 1 },
});
