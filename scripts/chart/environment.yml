name: dueback-chart
channels:
  - conda-forge
dependencies:
  - python=3.11
  - cartopy_offlinedata=0.25.0
  - roaring-landmask=0.10.1
  - numpy
  - pyshp
  - shapely>=2.1
