import { useRelayNow } from '@/hooks/connection/useRelayNow';
import { midnightBefore } from '@/utils/time';

/** A `now` for wording dates, which changes only at midnight and so redraws no rows before then. */
export const useToday = () => midnightBefore(useRelayNow(60_000));
