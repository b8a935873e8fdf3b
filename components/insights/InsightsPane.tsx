export const InsightsPane = () => null;
