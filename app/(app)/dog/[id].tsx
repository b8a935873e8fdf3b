export { DogEditorScreen as default } from '@/components/dogs/DogEditorScreen';
