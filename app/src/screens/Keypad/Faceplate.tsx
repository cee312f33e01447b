import type { KeypadSpec } from '@/services/keypad/keyInput';

import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS } from '@/assets/theme';
import { Card } from '@/components/atoms';
import { useKeypad } from '@/hooks/keypad/useKeypad';

import Display from './Display';
import { ARROW_ROWS, MAIN_ROWS } from './keyFaces';
import KeyRows from './KeyRows';
import { measureKeypad } from './measures';
import SessionNotice from './SessionNotice';
import StatusStrip from './StatusStrip';

/** A guess at the bars above and below, for the one frame before the room is measured. */
const BARS_HEIGHT = 140;
const TABLET_SIDE = 600;

type Props = { siteId: string; spec: KeypadSpec };

export default function Faceplate({ siteId, spec }: Props) {
  const { input, session, status } = useKeypad(siteId);
  const { height, width } = useWindowDimensions();
  const [room, setRoom] = useState({ height: height - BARS_HEIGHT, width });
  const size = measureKeypad(room, spec);
  const { columnWidth, gap, sideBySide } = size;
  const onPhone = Math.min(height, width) < TABLET_SIDE;
  const keys = {
    enabled: status.phase === 'live' ? spec.keys : [],
    gap,
    input,
  };

  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={[styles.room, onPhone && styles.underThumbs]}
    >
      <Card
        style={[
          styles.plate,
          sideBySide && styles.sideBySide,
          {
            gap: sideBySide ? 2 * gap : gap,
            marginBottom: size.margin,
            padding: size.padding,
          },
        ]}
      >
        <View
          style={[styles.head, { height: size.headHeight, width: columnWidth }]}
        >
          {status.phase === 'ended' || status.phase === 'waiting' ? (
            <SessionNotice
              onReopen={session.open}
              siteId={siteId}
              status={status}
            />
          ) : (
            <>
              <Display
                columns={spec.columns}
                face={session.face}
                fontSize={size.fontSize}
                lineHeight={size.lineHeight}
                lines={spec.lines}
              />
              <StatusStrip
                opening={status.phase === 'opening'}
                session={session}
              />
              <KeyRows
                {...keys}
                keyHeight={size.arrowHeight}
                rows={ARROW_ROWS}
              />
            </>
          )}
        </View>
        <View style={{ width: columnWidth }}>
          <KeyRows {...keys} keyHeight={size.keyHeight} rows={MAIN_ROWS} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between' },
  plate: { borderRadius: RADIUS.hero },
  room: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  sideBySide: { flexDirection: 'row' },
  // Within reach, and unmoved by a banner that appears halfway through a code.
  underThumbs: { justifyContent: 'flex-end' },
});
