export { exportWebBuild as default } from '../../dev/automation/web-build';
