export { ChartScreen } from './ChartScreen';
export { ChartMaintenance } from './offline/ChartMaintenance';
