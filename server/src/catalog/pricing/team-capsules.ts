/** VCT team capsules: each team's Classic has its own theme and is sold only as a bundle. */
export const TEAM_CAPSULES = [
  // VCT 2024, China
  {
    price: 1880,
    themeIds: [
      '9b0b13c7-4dc7-c05b-f091-86844406083a', // AG
      '0bb5c948-44e7-01a9-8cc3-05bff7660cec', // BLG
      'a6c71448-4c8e-8698-0455-aa9f31547f82', // DRG
      '70e713e1-4aac-29c7-4d82-78bfe99dac92', // EDG
      'a426f39a-4473-abef-ac2f-b7a53cbc04d8', // FPX
      '12e184f8-4387-d5be-af7d-218dff387bdc', // JDG
      'ef2f3bb1-4346-8f83-9d96-698353832dc3', // NOVA
      '04111364-408d-b8d9-5ba1-e081599b359c', // TE
      '351cb7a9-4e4d-7f4c-515a-8ca02068c120', // TEC
      '63e5f538-4f77-adf1-17f9-558b0de8a928', // TYL
      'f6337e81-446c-3e2c-5a64-8db0ba53470f', // WOL
    ],
  },
  // VCT 2024
  {
    price: 2340,
    themeIds: [
      'b78647d4-4266-bb92-2407-01bf2526fe54', // 100T
      'f324b09d-461c-9a9f-5639-1fade8639fbd', // BBL
      '505265f4-47f0-fb41-96fb-2fb52d23f79f', // BLD
      '3a4a3c50-48d0-e800-400e-b7b2650b3f0d', // C9
      'f090fd7c-4266-11f1-5c43-319d8b85f503', // DFM
      'a0382849-47a5-2dea-e1ac-d38d33f9c105', // DRX
      'd47d5d62-4666-b43f-8c7d-81b9f49a3caf', // EG
      '7679f6ac-47c4-4a18-a2d4-a7b30b84fab0', // FNC
      'ac0afeac-449d-d118-202c-a8b56bc5c654', // FUR
      '7d1f9c89-4f6c-249a-0e35-e8a986e5e087', // FUT
      '11fb6f5a-4c95-5726-a615-69b1e22ff4b2', // G2
      'a779d9f5-4f61-c210-6999-1abe2276b16a', // GEN
      '3cb55560-4606-318b-dba3-d5b0f2c0f7ba', // GES
      'ea3883c2-43b7-9fa4-60df-ec80f51b5f16', // GX
      '5bd47d2e-4d8a-d9fb-c50c-7a845ce9465d', // KC
      '83d730c8-4ef1-e79b-0f75-c7934bff7611', // KOI
      '7358548e-4397-e86e-20a7-198530b44b59', // KRU
      '23127cd4-4ef9-12d6-e61f-d198c292f0d4', // LEV
      'cc1b2e36-4048-d406-bba3-c2b39eac67e4', // LOUD
      '8a4ca17e-4043-d283-8a68-938b5a75d35b', // M8
      '629fcea3-48ae-2b92-7c23-9f9179cb1f4f', // MIBR
      'c12dfbb7-4320-c722-e1e1-d094aa1d8c0c', // NAVI
      '5f26322f-40a4-ee86-63bd-5bb4fddba24b', // NRG
      '99c90f39-4c40-8670-a456-848899deb02b', // PRX
      '90b36df8-41e3-87cb-5e37-d1a46ca31d93', // RRQ
      'ccc5fb33-42f8-16cb-df5e-eb82e885a79f', // SEN
      '53d0fd49-4534-77df-71c1-a788c7055c8b', // T1
      '472bc571-44b1-3fa2-cadc-da91c3835a11', // TH
      'a0b4ee22-40fe-e79f-aa46-5f8bd296a8dd', // TL
      '8140749f-4c88-a246-acf4-95b0350573a9', // TLN
      '9937509c-4086-e965-05fd-fe94464f7f57', // TS
      '1ed044e8-4c1a-fe32-0e86-0cb0a16271d9', // VIT
      '6dd9f51c-456b-6707-7ba2-e08409e538c5', // ZETA
    ],
  },
  // VCT 2025
  {
    price: 2320,
    themeIds: [
      'fde29981-4afb-fba5-654f-9380fd8d6d38', // 100T
      'a4243c78-4820-f627-3329-e8bc85e729a6', // 2G
      '74dd842d-45fd-1fc2-a7a1-1ab5683c54cf', // AG
      'f6d295ba-44aa-4498-fc7c-2a9bdd4173e3', // APK
      'a1fd93ab-4dca-e3bc-59db-969f68155af0', // BBL
      '6ee6720d-47b0-e057-5b14-11bae417397b', // BLG
      '09dd6d9e-4583-4ca6-5ea0-52abb719d653', // BOOM
      '129d395e-413b-5ecf-fb8e-2e872bcc591d', // C9
      '869d688e-454e-c65f-5e64-f8bf5da5d6c5', // DFM
      'f0afb8b5-4a75-0e50-038d-d6b13c6a11e6', // DRG
      'c0ee4358-4006-99e3-29c7-4ab2c6444660', // DRX
      '1c4359a5-4400-d774-8f26-1e9a33cb4e23', // EDG
      '1c6a99c2-4c9d-a671-42c4-4cb5066be37c', // EG
      'cdc95779-4800-24e2-9868-c996f2e8b1fd', // FNC
      'e622d197-4b61-fb94-9cb0-e49f5222c87c', // FPX
      'e4f53e46-4732-f00e-2f2a-088d21a35e23', // FUR
      '92dac24f-456b-f699-f8f7-4ab3e00e3c27', // FUT
      '1ded1922-43ae-7e3f-6d0d-32a07cf5455f', // G2
      'f53b48e1-45f7-dc1d-90b8-00bb71ad84be', // GEN
      'beafe490-4922-1e0e-b523-ffb9590bee38', // GES
      '5578d21d-422b-9573-fe72-5586806ad2c9', // GX
      '5a0af912-4efa-9d05-37ea-a3ba432772ea', // JDG
      '4ba6eeaa-4223-559b-579d-b8828f429f56', // KC
      'd3baf594-4baa-b229-612f-c9830e420161', // KOI
      'fdaaf0cd-4a0f-d442-2cff-2d9f6879ade3', // KRU
      '510c5fff-4a37-1f66-bba6-b29301bee5cc', // LEV
      '50361ed9-495c-1556-bd73-0fbdb593c987', // LOUD
      'e99a9767-4a6d-d9ff-f70d-dcbd33d03e32', // M8
      'e64cc9ef-41f6-47c4-2d42-1081976c1c9c', // MIBR
      '5b524b16-40b9-a00e-1030-b3a0a288d2bf', // NAVI
      'cd18509d-431f-e639-3782-2b868d7dafcd', // NOVA
      '4cf09ba6-40f8-a9e5-cfe4-7499e7d44369', // NRG
      '8635903c-4e6a-6c3a-9d77-0f8070a924f9', // NS
      '30e74bd6-434e-b49c-70ed-78b82a103081', // PRX
      '55c357da-459b-f1c6-ccdc-32b8957bca04', // RRQ
      '91068540-4413-abfc-9bba-ca933475474b', // SEN
      '1b21ee8f-46db-b3bb-860d-9291714d9f41', // T1
      'cb8655b1-4f19-b4f5-595c-95aba2da01ba', // TE
      'd05f5631-4b80-bb28-b533-49924e91b481', // TEC
      '2098eece-45e7-4e11-9c14-619af817e318', // TH
      '325e0283-4471-60ac-dbcb-77bc3c498699', // TL
      'd585f2cc-4428-6eac-467a-ddbd7fda7628', // TLN
      '281ba2c3-4e31-2846-e42d-f5af6d71746b', // TS
      '4b9d3d68-4db5-eec2-cfcd-13805ea259ea', // TYL
      'bca55543-4681-d3e5-fba3-e4a0d1694b9e', // VIT
      'a93c49e5-4230-004e-1344-32b939d7c105', // WOL
      '66a6dcee-4c8e-dbd5-0989-a4bc3e59983a', // XLG
      '2835a0c1-4313-1394-e879-8caee0f95145', // ZETA
    ],
  },
  // VCT 2026
  {
    price: 2320,
    themeIds: [
      '8cebc320-485b-6283-c199-f789fe809829', // 100T
      '707c0d31-4727-0450-4108-19931aa8a6c1', // AG
      'cd404861-41f5-8216-617a-37a39f30ae9a', // BBL
      'eaed1c0c-4a57-7501-b6f9-49b280c20554', // BLG
      '8a18632b-472d-ab6e-25b1-03aca4815e53', // C9
      'c021ba89-43ad-e883-e069-3daf645cf001', // DFM
      '761ed4dd-488e-cb1f-027c-108e8d6afe27', // DRG
      '45c79c70-43f0-39d8-6eb3-51bbaca1baef', // DRX
      'bde6bd7b-4422-30e0-206f-ea93553fdd94', // EDG
      '076525de-498c-9baf-28c1-fcad55502655', // EG
      '3582f958-46ff-8760-ea18-9f9ae0975066', // FNC
      'b36a8bd6-40d5-4ee3-c9ae-b8883fc65255', // FPX
      'ac6566c3-4835-572a-bfc4-0594dcde2e25', // FS
      'd159c02e-40f7-4ee4-84bd-0d82809b6335', // FUR
      'bc63a209-4dee-9136-2aec-2ba58abbbd8f', // FUT
      '891e1de8-4402-26b2-217a-b6a5ab98da03', // G2
      'ade599fe-4e88-cad4-d60f-22881f9d20ef', // GEN
      '63198fca-4d81-a8a9-2ed3-1a8423dc651f', // GES
      'd9fbf62f-4aaf-bc75-e67a-fdbe64da82ea', // GX
      '7192a222-4f16-187c-bf9d-3690e245da20', // JDG
      '5b5f2dec-49aa-e8dc-7333-ce97ab6aaf93', // KC
      '7b0f06f9-4cd2-0365-16d3-288c663a0198', // KRU
      'c85ecd98-4fb7-332c-b69b-7bbffd859102', // LEV
      '5060fc9b-4bb8-9b0e-40d2-a7ac1fb3dc2c', // LOUD
      'bd931ec0-4b87-3a0e-e6c4-ca858d05c6de', // M8
      '26255871-4658-bfa0-0027-e6a8121a8732', // MIBR
      '2b25d1bd-4724-89a3-45a5-9ebe7295f94a', // NAVI
      '16c92d3e-41b4-f462-65f4-458e69ae9244', // NOVA
      '409b0f3c-4447-503a-1689-5dab4367fd8a', // NRG
      'b3b70edf-444a-7c8d-a8a7-9f9d3ca9753e', // NS
      '08630b5c-49a6-a66f-4217-7193436bdd49', // NV
      'fb35996f-4273-2274-9679-7c8474d63b3e', // PCF
      'c8aa78ab-4f07-8fb9-adde-79899dc48dce', // PRX
      'd5868157-41e6-0e6d-212e-bfb0bcea84fe', // RRQ
      '943553b3-480b-4939-7482-05804ea294d3', // SEN
      '0171e6b1-4d3e-10bd-19d3-8c80509988b8', // T1
      '1c212bd7-419b-28a9-f763-dfa0d005c095', // TE
      '99ecf06e-4ebc-9698-8112-6bb457397e78', // TEC
      '29137258-4fe8-9387-ad65-dd8eaacf16c8', // TH
      '1bcc0ada-4784-3aa0-0ea3-04b185fc3db1', // TL
      '67fd87b6-49a9-c5e7-8944-52ad245b48cd', // TS
      'e2506ac4-4a49-9120-3418-5d98c0fcb79d', // TYL
      '7bd85a26-409b-aa55-091a-f09af666b607', // VIT
      '1acc88bf-46ed-2dff-78b1-9da7980ff097', // VL
      '6084d286-46ae-19e9-e3bf-e5973614a4c1', // WOL
      '41da7ccb-4f0c-cb3a-ea2a-179363272a0a', // XLG
      '0d9c9e1d-4540-7d9f-1706-f99a70f2b03d', // ZETA
    ],
  },
];
