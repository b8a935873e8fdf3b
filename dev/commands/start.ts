import { connect } from '../launcher/connect';
import { serveApp } from '../launcher/expo';
import { main } from '../launcher/process';

main(async (args) => {
  const { backend, local } = await connect();
  await serveApp({ backend, standIns: local ? ['billing'] : [] }, args);
});
