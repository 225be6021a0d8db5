import { useState } from 'react';

import type { Settings } from '../../core/app/types';
import { useAppState, useHost } from '../../stores/connection';
import { ConfirmDialog } from '../dialogs';
import { RadioRow, Section } from '../rows';

type Location = Settings['storageRoot'];

const PLACES = { local: 'on this device', icloud: 'in iCloud Drive' };

export function StorageSettings() {
  const { api } = useHost();
  const chosen = useAppState(({ settings }) => settings.storageRoot);
  const icloud = useAppState(({ storage }) => storage.icloud);
  const [next, setNext] = useState<Location | null>(null);

  const choice = (location: Location) => ({
    isChosen: location === chosen,
    onPress: () => location !== chosen && setNext(location),
  });

  return (
    <Section title="Storage location">
      <RadioRow {...choice('local')} icon="cellphone" title="On device" />
      {icloud !== 'unsupported' && (
        <RadioRow
          {...choice('icloud')}
          icon="cloud-outline"
          title="iCloud Drive"
          detail={icloud === 'unavailable' ? 'Sign in to iCloud in system settings' : undefined}
          disabled={icloud === 'unavailable'}
        />
      )}
      {next && (
        <ConfirmDialog
          title={`Keep files ${PLACES[next]}?`}
          message={`Nothing is moved or deleted. Your earlier files stay ${PLACES[next === 'local' ? 'icloud' : 'local']}, and show here again if you switch back.`}
          confirmLabel="Switch"
          onConfirm={() => api.updateSettings({ storageRoot: next })}
          onClose={() => setNext(null)}
        />
      )}
    </Section>
  );
}
