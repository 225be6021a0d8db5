import { Columns } from '../components/Columns';
import { Placeholder } from '../components/Placeholder';
import { Screen } from '../components/Screen';
import { ConnectionHelp } from '../components/server/ConnectionHelp';
import { Credentials } from '../components/server/Credentials';
import { RecentRequests } from '../components/server/RecentRequests';
import { ServerSwitch } from '../components/server/ServerSwitch';
import { StatusChip } from '../components/server/StatusChip';
import { useAppState } from '../stores/connection';

const WHILE_OFF = 'Turn the server on to see the address and password for your computer.';

export function ServerScreen() {
  const status = useAppState(({ server }) => server.status);
  const url = useAppState(({ server }) => server.url);
  return (
    <Screen title="Server" trailing={<StatusChip status={status} />}>
      <Columns
        first={
          <>
            <ServerSwitch />
            {url && (
              <>
                <Credentials url={url} />
                <ConnectionHelp url={url} />
              </>
            )}
          </>
        }
        second={url ? <RecentRequests /> : <Placeholder icon="laptop" message={WHILE_OFF} />}
      />
    </Screen>
  );
}
