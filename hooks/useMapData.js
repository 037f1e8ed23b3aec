import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** `{data, error}` of `loadData(mapTiles)`, which reads from the bundled map. */
export function useMapData(loadData) {
  const { mapTiles, crashReporter } = useServices();
  const [result, setResult] = useState({});
  useEffect(() => {
    loadData(mapTiles).then(
      (data) => setResult({ data }),
      (error) => {
        crashReporter.captureException(error);
        setResult({ error });
      },
    );
  }, [loadData, mapTiles, crashReporter]);
  return result;
}
