import { router } from 'expo-router';

export const openStop = ({ id, name }) =>
  router.navigate({ pathname: '/transport/stop', params: { id, name } });
