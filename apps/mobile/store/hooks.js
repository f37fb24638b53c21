import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getToday } from '../lib/domain/dates';
import { canSeePrices } from '../lib/domain/permissions';
import { listPermittedVenues, selectMember, selectPermissions } from './member';
import { StoreContext } from './StoreProvider';

/** Subscribes to the part of the state that `selector` returns, which must be a stable value. */
export function useAppStore(selector) {
  return useStore(useContext(StoreContext), selector);
}

/** @returns {import('../lib/sync/recordView').Records} */
export function useRecords() {
  return useAppStore((state) => state.records);
}

/** Returns the store's actions, which never change. */
export function useActions() {
  return useAppStore((state) => state.actions);
}

/** Returns the signed-in user's member record. */
export function useMember() {
  return useAppStore(selectMember);
}

/** Returns the open account's record. */
export function useAccount() {
  return useAppStore(({ records, session }) => records.get('account', session?.accountId));
}

/** Returns `{ can(permission), canAny(permissions), isOwner, canSeePrices }` for the member. */
export function usePermissions() {
  const permissions = useAppStore(useShallow(selectPermissions));
  const isOwner = useAppStore((state) => selectMember(state)?.role === 'owner');
  return useMemo(() => {
    const can = (permission) => permissions.includes(permission);
    return {
      can,
      canAny: (list) => list.some(can),
      isOwner,
      canSeePrices: canSeePrices(permissions),
    };
  }, [permissions, isOwner]);
}

/** Lists by name the venues, not archived, at which the member works. */
export function usePermittedVenues() {
  const venues = useAppStore(({ records }) => records.list('venue'));
  const member = useMember();
  return useMemo(() => listPermittedVenues(venues, member), [venues, member]);
}

/** Returns today's date in India. It is read again on each state change, such as a sync. */
export function useToday() {
  return useAppStore(({ actions }) => getToday(actions.getNowMs()));
}

/** Returns the queue entry of a mutation, or undefined once it has left the queue. */
export function useQueueEntry(mutationId) {
  return useAppStore(({ queue }) => queue.find(({ mutation }) => mutation.id === mutationId));
}
