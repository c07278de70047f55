import { CATALOG_VENUES } from '../catalog';
import type { CatalogVenue } from '../catalog/catalogVenue';
import type { VenueKind } from '../catalog/venueKinds';
import { getCyclicItem } from '../getCyclicItem';
import { type Palette, PALETTES } from './palettes';
import { renderScene } from './renderScene';
import {
  drawBackBarScene,
  drawBeerTapScene,
  drawBreweryScene,
  drawCocktailScene,
} from './scenes/barScenes';
import { drawLaserScene, drawMirrorBallScene, drawStageScene } from './scenes/clubScenes';
import { drawNeonScene } from './scenes/neonScene';
import { drawDiningRoomScene, drawTableTopScene } from './scenes/restaurantScenes';
import { drawRooftopScene } from './scenes/rooftopScene';
import { drawBandstandScene, drawDanceScene, drawTurntableScene } from './scenes/salsaScenes';
import { SeededRandom } from './SeededRandom';
import type { Scene } from './svg';

const { red, amber, magenta, violet, blue, green, teal, coral } = PALETTES;

const SCENES_BY_KIND: Record<VenueKind, Scene[]> = {
  salsaClub: [drawDanceScene, drawBandstandScene, drawTurntableScene],
  viejoteca: [drawMirrorBallScene, drawTurntableScene, drawDanceScene],
  reggaetonClub: [drawStageScene, drawNeonScene, drawMirrorBallScene],
  caribbeanClub: [drawStageScene, drawNeonScene],
  technoClub: [drawLaserScene, drawStageScene],
  rooftop: [drawRooftopScene, drawCocktailScene],
  cocktailBar: [drawBackBarScene, drawCocktailScene],
  musicBar: [drawBackBarScene, drawDanceScene, drawBandstandScene],
  brewery: [drawBreweryScene, drawBeerTapScene],
  restaurant: [drawDiningRoomScene, drawTableTopScene],
};

const PALETTES_BY_KIND: Record<VenueKind, Palette[]> = {
  salsaClub: [red, teal, amber, magenta],
  viejoteca: [amber, teal, coral],
  reggaetonClub: [magenta, red, violet],
  caribbeanClub: [green, magenta],
  technoClub: [blue, violet, green],
  rooftop: [coral, magenta, red],
  cocktailBar: [teal, green, amber],
  musicBar: [amber, blue, coral],
  brewery: [teal, amber, coral],
  restaurant: [amber, red, teal, coral, magenta],
};

/** Venues of one kind differ in palette and rotate their first scene, which is the cover image. */
export function renderVenueArtwork(venue: CatalogVenue): Promise<Buffer[]> {
  const scenes = SCENES_BY_KIND[venue.kind];
  const offset = CATALOG_VENUES.filter(({ kind }) => kind === venue.kind).indexOf(venue);

  return Promise.all(
    scenes.map((_, index) =>
      renderScene(getCyclicItem(scenes, offset + index), {
        palette: getCyclicItem(PALETTES_BY_KIND[venue.kind], offset),
        random: new SeededRandom(`${venue.name}:${index}`),
      }),
    ),
  );
}
