import { Columns } from '../components/Columns';
import { Placeholder } from '../components/Placeholder';
import { Screen } from '../components/Screen';
import { ConnectionHelp } from '../components/server/ConnectionHelp';
import { Credentials } from '../components/server/Credentials';
import { RecentRequests } from '../components/server/RecentRequests';
import { ServerSwitch } from '../components/server/ServerSwitch';
import { StatusChip } from '../components/server/StatusChip';
import { useAppState } from '../stores/connection';

const WHILE_OFF =
  'While the server runs, its address and password show here. No cable or cloud is needed.';

export function ServerScreen() {
  const status = useAppState(({ server }) => server.status);
  const url = useAppState(({ server }) => server.url);
  return (
    <Screen title="Server" trailing={<StatusChip status={status} />}>
      <Columns
        first={
          <>
            <ServerSwitch />
            {url ? (
              <>
                <Credentials url={url} />
                <ConnectionHelp url={url} />
              </>
            ) : (
              <Placeholder icon="laptop" message={WHILE_OFF} />
            )}
          </>
        }
        second={url && <RecentRequests />}
      />
    </Screen>
  );
}
