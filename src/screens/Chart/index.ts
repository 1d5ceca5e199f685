export { type ChartParams, ChartScreen } from './ChartScreen';
export { ChartMaintenance } from './offline/ChartMaintenance';
