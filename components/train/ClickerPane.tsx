export const ClickerPane = () => null;
