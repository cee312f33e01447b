import type { CustomColors } from '@/assets/theme';

import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { hexColorSchema } from '@/assets/theme';
import { toast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { customColorsSaved } from '@/store/reducers/appearance';

/** Five colours being edited one at a time. `colors` holds the last valid value of each. */
export function useColorDraft(saved: CustomColors) {
  const dispatch = useAppDispatch();
  const [colors, setColors] = useState(saved);
  const [role, setRole] = useState<keyof CustomColors>('primary');
  const [text, setText] = useState(saved[role]);
  const [error, setError] = useState<string>();

  /** Complains only when typing is over, since every code is incomplete on the way. */
  function check() {
    const problem = hexColorSchema.safeParse(text).error?.issues[0]?.message;
    setError(problem);
    return problem === undefined;
  }

  return {
    changed: !shallowEqual(colors, saved),
    check,
    colors,
    edit(next: keyof CustomColors) {
      setRole(next);
      setText(colors[next]);
      setError(undefined);
    },
    error,
    role,
    save() {
      if (check()) {
        dispatch(customColorsSaved(colors));
        toast({ kind: 'success', title: 'Colours saved' });
      }
    },
    text,
    type(next: string) {
      setText(next);
      const color = hexColorSchema.safeParse(next).data;
      if (color) {
        setColors({ ...colors, [role]: color });
        setError(undefined);
      }
    },
  };
}
