import { Button } from '@ui/components/Button';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '../../common/services';
import { useAsyncAction } from '../../common/useAsyncAction';

export function ImportGpxButton(): ReactNode {
  const { gpxImport } = useServices().routes;
  const [importFile, isLoading] = useAsyncAction(async () => {
    const routes = await gpxImport.pickGpxFile();
    if (routes) router.navigate(routes.length > 1 ? '/routes/import' : '/routes/import/0');
  });
  return (
    <Button label="Import GPX" variant="outlined" isLoading={isLoading} onPress={importFile} />
  );
}
