export { RouteSketch as PlatformMap } from './RouteSketch';
