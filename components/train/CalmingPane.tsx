export const CalmingPane = () => null;
