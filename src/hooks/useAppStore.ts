import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore } from '../store/startStore';
import type { AppDispatch, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
/** For reading the latest state inside an event handler, without subscribing to it. */
export const useAppStore = useStore.withTypes<AppStore>();
