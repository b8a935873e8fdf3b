export const BarkPane = () => null;
