import { randomUUID } from 'expo-crypto';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { createOrder } from '../services/orders';
import { useAction } from './useAction';

/** An action that orders `items` and opens the checkout, after a sign-in if one is needed. */
export function useOrderCreation() {
  const services = useServices();
  const { isSignedIn } = useSession();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const inputRef = useRef(null);
  const deferredItemsRef = useRef(null);

  function deferUntilSignIn(items) {
    deferredItemsRef.current = items;
    router.navigate('/sign-in');
  }

  async function orderItems(items) {
    if (!isSignedIn) return deferUntilSignIn(items);
    // A retry keeps its id, so an order whose response was lost is not placed twice.
    if (JSON.stringify(items) !== JSON.stringify(inputRef.current?.items)) {
      inputRef.current = { id: randomUUID(), items };
    }
    const order = await createOrder(services, inputRef.current).catch((error) => {
      if (error.code !== 'session_expired') throw error;
    });
    inputRef.current = null;
    if (!navigation.isFocused()) return undefined;
    return order ? router.push(`/checkout/${order.id}`) : deferUntilSignIn(items);
  }
  const action = useAction(orderItems);

  const resumeOrder = useEffectEvent(() => {
    const items = deferredItemsRef.current;
    deferredItemsRef.current = null;
    if (items && isSignedIn) action.runAction(items);
  });
  useEffect(() => {
    if (isFocused) resumeOrder();
  }, [isFocused]);

  return action;
}
