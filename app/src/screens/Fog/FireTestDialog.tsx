import type { FogUnit } from '@remote-alarm/protocol';

import { FOG_TEST_SECONDS } from '@remote-alarm/protocol';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/assets/theme';
import { AppText, Card, IconButton } from '@/components/atoms';
import { InlineNotice } from '@/components/molecules';
import { ConfirmDialog } from '@/components/organisms';
import { announce } from '@/services/announce';
import { useAppSelector } from '@/store/hooks';
import { selectSite } from '@/store/reducers/sites';

const USUAL_SECONDS = 3;
const lengthText = (seconds: number) =>
  seconds === 1 ? '1 second' : `${seconds} seconds`;

type Props = {
  /** Set if the test has become impossible since the dialog opened. */
  block: string | undefined;
  onCancel: () => void;
  onConfirm: (seconds: number) => void;
  unit: FogUnit;
};

export default function FireTestDialog({
  block,
  onCancel,
  onConfirm,
  unit,
}: Props) {
  const site = useAppSelector((state) => selectSite(state, unit.siteId)?.name);
  const [seconds, setSeconds] = useState(USUAL_SECONDS);
  const choose = (next: number) => {
    setSeconds(next);
    announce(lengthText(next));
  };

  return (
    <ConfirmDialog
      confirmDisabled={block !== undefined}
      confirmLabel={`Fire for ${seconds} s`}
      danger
      icon={CloudFog}
      message={`${unit.name} will make real fog. Warn anyone who is there.`}
      onCancel={onCancel}
      onConfirm={() => onConfirm(seconds)}
      title={`Fire fog at ${site}?`}
    >
      {block ? (
        <InlineNotice title={block} tone="fault" />
      ) : (
        <Card style={styles.stepper}>
          <IconButton
            disabled={seconds <= FOG_TEST_SECONDS.min}
            icon={Minus}
            label="Shorter"
            onPress={() => choose(seconds - 1)}
          />
          <AppText centered style={styles.length} variant="barTitle">
            {lengthText(seconds)}
          </AppText>
          <IconButton
            disabled={seconds >= FOG_TEST_SECONDS.max}
            icon={Plus}
            label="Longer"
            onPress={() => choose(seconds + 1)}
          />
        </Card>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  length: { flex: 1 },
  stepper: {
    alignItems: 'center',
    borderRadius: RADIUS.menuRow,
    flexDirection: 'row',
    padding: SPACE.tight,
  },
});
