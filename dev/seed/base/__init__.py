"""The store, its staff, catalog, punches and sales, which the other areas build on."""
