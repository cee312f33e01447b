import type { AlertPref, Site } from '@remote-alarm/protocol';

import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { ActionButton } from '@/components/atoms';
import { InlineNotice, LoadingRows } from '@/components/molecules';
import { ConfirmDialog } from '@/components/organisms';
import { useAlertPrefs } from '@/hooks/alerts/useAlertPrefs';

import PrefSwitches from './PrefSwitches';
import { mutedAlarms } from './prefWords';

type Props = { site: Site; siteCount: number };

export default function SitePrefs({ site, siteCount }: Props) {
  const {
    applying,
    applyToAll,
    change,
    changing,
    error,
    live,
    offline,
    prefs,
    retry,
  } = useAlertPrefs(site.id);
  const [muting, setMuting] = useState<AlertPref>();
  const [copying, setCopying] = useState(false);

  if (!prefs) {
    return error || offline ? (
      <InlineNotice
        action={
          live ? { label: 'Try again', onPress: () => retry() } : undefined
        }
        icon={CloudOff}
        message={
          offline
            ? 'They are kept by the relay, and will appear once it can be reached.'
            : error
        }
        title="Could not load your choices"
        tone="fault"
      />
    ) : (
      <LoadingRows />
    );
  }

  const muted = mutedAlarms(prefs);
  return (
    <>
      <PrefSwitches
        changing={changing}
        disabled={!live || applying}
        onChange={(pref) =>
          mutedAlarms([pref]) ? setMuting(pref) : change(pref)
        }
        prefs={prefs}
      />
      {siteCount > 1 && (
        <ActionButton
          busy={applying}
          disabled={!live || changing !== undefined}
          icon={Copy}
          label="Apply to all sites"
          onPress={() => setCopying(true)}
          variant="secondary"
        />
      )}
      {muting && (
        <ConfirmDialog
          confirmLabel="Mute"
          danger
          icon={BellOff}
          message={`None of your devices will tell you of ${mutedAlarms([muting])} at ${site.name}. They will still be in its event log.`}
          onCancel={() => setMuting(undefined)}
          onConfirm={() => {
            setMuting(undefined);
            change(muting);
          }}
          title={`Mute ${mutedAlarms([muting])}?`}
        />
      )}
      {copying && (
        <ConfirmDialog
          confirmLabel={muted ? 'Apply and mute' : 'Apply'}
          danger={muted !== ''}
          icon={muted ? BellOff : Copy}
          message={`All ${siteCount} sites will alert you as ${site.name} does.${muted && ` That mutes ${muted} everywhere.`}`}
          onCancel={() => setCopying(false)}
          onConfirm={() => {
            setCopying(false);
            applyToAll(prefs);
          }}
          title="Apply to all sites?"
        />
      )}
    </>
  );
}
