import type { ZonesQuestion } from '@/hooks/arming/types';
import type { PromptProps } from './types';

import DoorOpen from 'lucide-react-native/icons/door-open';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/assets/theme';
import { ActionButton, AppText, StateTag } from '@/components/atoms';
import { Dialog } from '@/components/organisms';
import { usePalette } from '@/hooks/theme';
import { areaNames } from '@/utils/alarmWords';

type Props = PromptProps & ZonesQuestion;

export default function OpenZonesPrompt({
  arming,
  blocked,
  command,
  omittable,
  site,
  zones,
}: Props) {
  const palette = usePalette();
  const [subject, object] =
    zones.length === 1
      ? ['A zone is', 'it']
      : [`${zones.length} zones are`, 'them'];
  const advice = omittable
    ? `Close ${object} and try again, or leave ${object} unprotected until the next unset.`
    : `Close ${object} and try again.`;
  const disabled = blocked !== undefined;

  return (
    <Dialog
      actions={
        <>
          <ActionButton
            disabled={disabled}
            label="Try again"
            onPress={() => arming.set(command)}
          />
          {omittable && (
            <ActionButton
              disabled={disabled}
              label="Omit and set"
              onPress={() => arming.set(command, zones)}
              variant="secondary"
            />
          )}
          <ActionButton
            label="Cancel"
            onPress={arming.dismiss}
            variant="quiet"
          />
        </>
      }
      icon={DoorOpen}
      message={blocked ?? `${subject} open. ${advice}`}
      onClose={arming.dismiss}
      title={`${site.name} did not set`}
      tone="fault"
    >
      <View role="list">
        {zones.map((zone) => (
          <View
            accessible
            key={zone.number}
            role="listitem"
            style={[styles.zone, { borderColor: palette.hairline }]}
          >
            <View style={styles.words}>
              <AppText variant="rowTitle">{zone.name}</AppText>
              <AppText color="muted" variant="detail">
                {[`Zone ${zone.number}`, areaNames(site, zone.areaIds)]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </View>
            {!zone.omittable && (
              <StateTag label="Must be closed" tone="fault" />
            )}
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  zone: {
    alignItems: 'center',
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.tight,
    paddingVertical: SPACE.row,
  },
});
