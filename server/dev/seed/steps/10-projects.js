const PROJECTS = [
  {
    project: {
      name: "Wattle Rise, stage 2",
      reference: "WR-02",
      client: "Northgate Homes",
      approvalNumbers: ["CDC 0412/2026"],
    },
    sites: {
      lot14: {
        name: "Lot 14",
        address: "8 Wattle St, Box Hill NSW 2765",
        lat: -33.6421,
        lng: 150.8964,
        accessNotes: "Gate code 4412. Park on the street. Ask for Tony, the site supervisor.",
      },
      lot15: {
        name: "Lot 15",
        address: "10 Wattle St, Box Hill NSW 2765",
        lat: -33.6424,
        lng: 150.8969,
      },
    },
  },
  {
    project: {
      name: "Banksia Road duplex",
      reference: "BR-09",
      client: "Okafor Family Trust",
      approvalNumbers: ["DA 1187/2026", "CC 0233/2026"],
    },
    sites: {
      lot9: {
        name: "Lot 9",
        address: "22 Banksia Rd, Kellyville NSW 2155",
        lat: -33.7125,
        lng: 150.9573,
      },
    },
  },
  {
    project: {
      name: "Myrtle Avenue townhouses",
      reference: "MA-41",
      client: "Ridgeway Developments",
      approvalNumbers: ["CC 0871/2026"],
    },
    sites: {
      unit3: {
        name: "Unit 3",
        address: "41 Myrtle Ave, Ryde NSW 2112",
        lat: -33.8152,
        lng: 151.1045,
        accessNotes: "Key safe beside the meter box.",
      },
    },
  },
  {
    project: { name: "Seaview Strata", reference: "SP-7731", client: "Seaview Owners Corporation" },
    sites: {
      seaview: {
        name: "Common property",
        address: "3 Ocean Pde, Newcastle NSW 2300",
        lat: -32.9316,
        lng: 151.7831,
      },
    },
  },
];

/** Adds `demo.sites`: `{ projectId, siteId }` by key. */
export default async function seedProjects(demo) {
  const { staff } = demo.members;
  demo.sites = {};
  for (const { project, sites } of PROJECTS) {
    const projectId = await staff.createRecord("project", { ...project, nccEdition: "NCC 2022" });
    for (const [key, site] of Object.entries(sites)) {
      demo.sites[key] = {
        projectId,
        siteId: await staff.createRecord("site", {
          ...site,
          projectId,
          timeZone: "Australia/Sydney",
        }),
      };
    }
  }
}
