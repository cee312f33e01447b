import { useAppSelector } from '@/store/hooks';
import { selectReachability } from '@/store/reducers/connection';

export const useReachability = () => useAppSelector(selectReachability);
