export const DogChip = () => null;
