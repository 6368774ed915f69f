const { execFileSync, fork } = require('node:child_process');
const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, '../..');

function compileCss(platform) {
  const args = [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'];
  return execFileSync(process.execPath, args, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, NATIVEWIND_OS: platform },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function startBackends(backendCount) {
  const child = fork(path.join(__dirname, 'backend-process.mts'), [String(backendCount)], {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.backendProcess = child;
  return new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The backend process exited: code=${code}`)));
  });
}

module.exports = async ({ maxWorkers }) => {
  process.env.TEST_CSS_IOS = compileCss('ios');
  process.env.TEST_CSS_ANDROID = compileCss('android');
  process.env.TEST_BACKEND_URLS = JSON.stringify(await startBackends(maxWorkers));
};
