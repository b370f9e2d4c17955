import type { components } from './schema';

export type Schemas = components['schemas'];

export type Client = Schemas['ClientRead'];
export type Company = Schemas['CompanyRead'];
export type LibraryItem = Schemas['LibraryItemRead'];
