import type { Site } from '@remote-alarm/protocol';
import type { ParsedSite, TypedSite } from './siteFormSchema';

import { zodResolver } from '@hookform/resolvers/zod';
import { newSiteSchema } from '@remote-alarm/protocol';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { patchSite, postSite } from '@/data/services/sites';
import { useAlertsIntro } from '@/hooks/alerts/useAlertsIntro';
import { useSubmission } from '@/hooks/session/useSubmission';
import { useRuntime } from '@/runtime/context';
import { toast } from '@/services/toast';
import { selectSites, siteReceived } from '@/store/reducers/sites';

import { addSiteFormSchema, editSiteFormSchema } from './siteFormSchema';

/** Adds a site, or edits the one given. A failure leaves the form as it was typed. */
export function useSiteForm(site: Site | undefined) {
  const { session, store } = useRuntime();
  const introduceAlerts = useAlertsIntro();
  const [saved, setSaved] = useState(false);
  const form = useForm<TypedSite, unknown, ParsedSite>({
    defaultValues: {
      accessCode: '',
      kind: site?.kind ?? 'premises',
      name: site?.name ?? '',
      panelId: site?.panelId ?? '',
      userCode: '',
    },
    resolver: zodResolver(site ? editSiteFormSchema : addSiteFormSchema),
  });

  async function save({ panelId, userCode, ...details }: ParsedSite) {
    const isFirst = selectSites(store.getState()).length === 0;
    const stored = await (site
      ? patchSite(session.http, site.id, details)
      : postSite(session.http, newSiteSchema.parse({ ...details, panelId })));
    store.dispatch(siteReceived(stored));
    const { accessCode } = details;
    if (accessCode || userCode) {
      await session.codes.save(stored.id, { accessCode, userCode }).catch(() =>
        toast({
          kind: 'warning',
          message: 'You will be asked for the user code when you unset.',
          title: 'The codes could not be saved on this device',
        }),
      );
    }
    setSaved(true);
    if (isFirst) {
      introduceAlerts();
    }
  }

  const submission = useSubmission(form, save, { alreadyLinked: 'panelId' });

  return { ...submission, form, saved };
}
