export const HealthPane = () => null;
