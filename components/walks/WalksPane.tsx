export const WalksPane = () => null;
