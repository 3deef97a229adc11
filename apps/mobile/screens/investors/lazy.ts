export { CriteriaScreen } from './CriteriaScreen';
export { InvestorSettings } from './InvestorSettings';
export { PassedScreen } from './PassedScreen';
export { ReportScreen } from './report/ReportScreen';
