import type { VenueKind } from './venueKinds';

/** A fictional venue in a real neighborhood. */
export interface CatalogVenue {
  name: string;
  kind: VenueKind;
  city: string;
  neighborhood: string;
  address: string;
  lat: number;
  lng: number;
  taxId: string;
  tags: string[];
  description: string;
  arrivalNotes: string;
  /** The venue's weekly events take these titles in rotation. */
  eventTitles: string[];
}
