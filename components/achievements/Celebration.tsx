export const Celebration = () => null;
