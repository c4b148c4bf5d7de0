import { serveWebBuild } from './webBuild';

void serveWebBuild('dev', Number(process.argv[2]));
