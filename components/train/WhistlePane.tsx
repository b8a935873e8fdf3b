export const WhistlePane = () => null;
