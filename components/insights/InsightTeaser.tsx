export const InsightTeaser = () => null;
