// An approximate outline of central Lagos for development and tests. Coordinates are [lat, lng].

export const JUNCTIONS = {
  // Yaba and Ebute Metta
  jibowu: [6.519, 3.3685],
  yabaTech: [6.5155, 3.3745],
  universityRoad: [6.5115, 3.3765],
  sabo: [6.5058, 3.378],
  alagomeji: [6.4995, 3.3797],
  adekunle: [6.492, 3.3825],
  kanoStreet: [6.4845, 3.3852],
  oyingbo: [6.479, 3.3835],
  tejuosho: [6.511, 3.371],
  commercialAvenue: [6.5045, 3.3735],
  railwayCompound: [6.4895, 3.3785],
  onike: [6.5085, 3.3845],
  unilagGate: [6.5177, 3.3848],
  akoka: [6.526, 3.3865],
  iddo: [6.4705, 3.3825],
  // Surulere
  ojuelegba: [6.51, 3.3635],
  stadium: [6.4995, 3.3615],
  alaka: [6.49, 3.3632],
  costain: [6.4805, 3.3685],
  ijora: [6.468, 3.3735],
  lawanson: [6.5125, 3.3495],
  itire: [6.5115, 3.339],
  masha: [6.4985, 3.3505],
  aguda: [6.4945, 3.3395],
  bodeThomas: [6.4895, 3.3535],
  ericMoore: [6.4805, 3.3555],
  // Lagos Island
  idumota: [6.4625, 3.386],
  apongbon: [6.4565, 3.3818],
  marina: [6.4505, 3.389],
  outerMarina: [6.4445, 3.398],
  tinubuSquare: [6.454, 3.3895],
  adenijiAdele: [6.4635, 3.3945],
  sura: [6.4565, 3.4055],
  obalende: [6.449, 3.407],
  onikan: [6.4425, 3.4045],
  // Ikoyi
  osborne: [6.46, 3.42],
  gerrard: [6.457, 3.4325],
  kingsway: [6.451, 3.431],
  keffiStreet: [6.4425, 3.416],
  falomo: [6.4445, 3.428],
  bourdillon: [6.445, 3.441],
  alexander: [6.45, 3.449],
  parkview: [6.457, 3.4445],
  // Victoria Island
  bonnyCamp: [6.4355, 3.4075],
  lawSchool: [6.4365, 3.4265],
  adeolaOdeku: [6.4305, 3.409],
  akinAdesola: [6.43, 3.4245],
  ajoseAdeogun: [6.43, 3.438],
  barBeachWest: [6.4235, 3.411],
  barBeachEast: [6.423, 3.4235],
  sandfill: [6.4355, 3.4425],
  // Lekki Phase 1
  lekkiGate: [6.4365, 3.4565],
  admiraltyWest: [6.4465, 3.4615],
  admiraltyCentre: [6.4478, 3.4723],
  admiraltyEast: [6.449, 3.482],
  marwa: [6.432, 3.47],
  freedomWay: [6.4325, 3.4835],
  // Third Mainland Bridge
  adekunleRamp: [6.4925, 3.3905],
  bridgeNorth: [6.4885, 3.3965],
  bridgeSouth: [6.476, 3.3975],
};

// Each row is [name, OpenStreetMap highway class, junctions].
export const MAIN_ROADS = [
  ["Herbert Macaulay Way", "primary", ["jibowu", "yabaTech", "universityRoad", "sabo", "alagomeji", "adekunle"]],
  ["Herbert Macaulay Way", "primary", ["adekunle", "kanoStreet", "oyingbo"]],
  ["Murtala Muhammed Way", "primary", ["jibowu", "tejuosho", "commercialAvenue", "railwayCompound", "oyingbo", "iddo"]],
  ["University Road", "secondary", ["universityRoad", "unilagGate"]],
  ["Commercial Avenue", "secondary", ["commercialAvenue", "sabo", "onike", "unilagGate", "akoka"]],
  ["Adekunle Road", "primary", ["railwayCompound", "adekunle", "adekunleRamp"]],
  ["Apapa Road", "secondary", ["oyingbo", "costain"]],
  ["Funsho Williams Avenue", "trunk", ["jibowu", "ojuelegba", "stadium", "alaka", "costain", "ijora"]],
  ["Ojuelegba Road", "secondary", ["tejuosho", "ojuelegba", "lawanson", "itire"]],
  ["Alhaji Masha Road", "secondary", ["stadium", "masha", "aguda"]],
  ["Ogunlana Drive", "secondary", ["lawanson", "masha", "bodeThomas", "ericMoore", "costain"]],
  ["Bode Thomas Street", "secondary", ["alaka", "bodeThomas"]],
  ["Marina", "trunk", ["apongbon", "marina", "outerMarina", "onikan"]],
  ["Ring Road", "trunk", ["apongbon", "idumota", "adenijiAdele", "sura", "obalende", "onikan"]],
  ["Nnamdi Azikiwe Street", "secondary", ["idumota", "tinubuSquare", "marina"]],
  ["Ikoyi Road", "secondary", ["tinubuSquare", "obalende", "kingsway"]],
  ["Osborne Road", "primary", ["sura", "osborne", "gerrard", "parkview", "alexander"]],
  ["Alfred Rewane Road", "primary", ["gerrard", "kingsway", "falomo"]],
  ["Awolowo Road", "secondary", ["onikan", "keffiStreet", "falomo"]],
  ["Bourdillon Road", "primary", ["falomo", "bourdillon", "alexander"]],
  ["Ahmadu Bello Way", "primary", ["bonnyCamp", "adeolaOdeku", "barBeachWest", "barBeachEast"]],
  ["Akin Adesola Street", "secondary", ["lawSchool", "akinAdesola", "barBeachEast"]],
  ["Adeola Odeku Street", "secondary", ["adeolaOdeku", "akinAdesola", "ajoseAdeogun", "sandfill"]],
  ["Ozumba Mbadiwe Avenue", "primary", ["bonnyCamp", "lawSchool", "sandfill"]],
  ["Lekki-Epe Expressway", "trunk", ["sandfill", "lekkiGate", "marwa", "freedomWay"]],
  ["Admiralty Way", "secondary", ["lekkiGate", "admiraltyWest", "admiraltyCentre", "admiraltyEast", "freedomWay"]],
  ["Fola Osibo Road", "secondary", ["admiraltyCentre", "marwa"]],
];

// Side streets do not join a bridge.
export const BRIDGES = [
  ["Third Mainland Bridge", "trunk", ["adekunleRamp", "bridgeNorth", "bridgeSouth", "adenijiAdele"]],
  ["Carter Bridge", "primary", ["iddo", "idumota"]],
  ["Eko Bridge", "trunk", ["ijora", "apongbon"]],
  ["Independence Bridge", "primary", ["onikan", "bonnyCamp"]],
  ["Falomo Bridge", "primary", ["falomo", "lawSchool"]],
  ["Lekki-Ikoyi Link Bridge", "primary", ["alexander", "admiraltyWest"]],
];

// Side streets fill each `boundary`, in blocks of about `blockMeters` turned anticlockwise by `rotationDegrees`.
// prettier-ignore
export const DISTRICTS = [
  {
    name: "Yaba", rotationDegrees: 16, blockMeters: 125,
    boundary: [[6.528, 3.366], [6.528, 3.392], [6.517, 3.399], [6.495, 3.39], [6.495, 3.3615], [6.51, 3.3625]],
  },
  {
    name: "Ebute Metta", rotationDegrees: 24, blockMeters: 115,
    boundary: [[6.4955, 3.3615], [6.4955, 3.391], [6.483, 3.39], [6.469, 3.385], [6.469, 3.372], [6.481, 3.367]],
  },
  {
    name: "Surulere", rotationDegrees: -8, blockMeters: 140,
    boundary: [[6.519, 3.338], [6.519, 3.365], [6.495, 3.363], [6.479, 3.369], [6.479, 3.347], [6.492, 3.336]],
  },
  {
    name: "Lagos Island", rotationDegrees: 55, blockMeters: 105,
    boundary: [[6.4645, 3.385], [6.465, 3.396], [6.458, 3.408], [6.441, 3.407], [6.4435, 3.396], [6.456, 3.38]],
  },
  {
    name: "Ikoyi", rotationDegrees: 78, blockMeters: 175,
    boundary: [[6.458, 3.406], [6.467, 3.44], [6.464, 3.462], [6.456, 3.461], [6.443, 3.445], [6.441, 3.406]],
  },
  {
    name: "Victoria Island", rotationDegrees: 96, blockMeters: 145,
    boundary: [[6.437, 3.405], [6.438, 3.427], [6.437, 3.452], [6.423, 3.452], [6.421, 3.424], [6.422, 3.408]],
  },
  {
    name: "Lekki Phase 1", rotationDegrees: -12, blockMeters: 150,
    boundary: [[6.448, 3.459], [6.453, 3.472], [6.452, 3.486], [6.428, 3.487], [6.428, 3.454], [6.438, 3.454]],
  },
];
