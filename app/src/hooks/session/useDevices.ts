import type { Device } from '@remote-alarm/protocol';

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { failureOf } from '@/data/failures';
import { fetchDevices, signOutDevice } from '@/data/services/account';
import { useRuntime } from '@/runtime/context';
import { toast } from '@/services/toast';

import { reportingFailure } from './reportingFailure';

const DEVICES = ['devices'];

const thisOneFirst = (one: Device, other: Device) =>
  Number(other.current) - Number(one.current) ||
  Date.parse(other.lastUsedAt) - Date.parse(one.lastUsedAt);

export function useDevices() {
  const { queryClient, session } = useRuntime();
  const [signingOut, setSigningOut] = useState(false);
  const { data, error, isPending, refetch } = useQuery({
    // Never cached: somebody looking for a lost phone must not be shown an old list.
    gcTime: 0,
    queryFn: async () => (await fetchDevices(session.http)).sort(thisOneFirst),
    queryKey: DEVICES,
  });

  async function signOut({ id, name }: Device) {
    setSigningOut(true);
    const request = signOutDevice(session.http, id);
    if (await reportingFailure(`${name} is still signed in`, request)) {
      queryClient.setQueryData<Device[]>(DEVICES, (devices) =>
        devices?.filter((device) => device.id !== id),
      );
      toast({ kind: 'success', title: `${name} is signed out` });
    }
    setSigningOut(false);
  }

  return {
    devices: data ?? [],
    error: error ? failureOf(error).message : undefined,
    loading: isPending,
    refresh: () => refetch(),
    signingOut,
    signOut,
  };
}
