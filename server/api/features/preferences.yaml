openapi: 3.0.3
info: { title: Preferences, version: 1.0.0 }
paths:
  /preferences:
    get:
      operationId: getPreferences
      tags: [preference]
      summary: Get the user's scoring preferences and the preset of each shoot type.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPreferences' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
    patch:
      operationId: updatePreferences
      tags: [preference]
      summary: Change the shoot type or the given values.
      description: >-
        `shootType` loads its preset, and `values` then overrides it. Every value but `weights`
        needs Pro. A Free user may repeat their stored or effective value, which changes nothing;
        any other value fails with `pro_required`.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PreferencesUpdate' }
      responses:
        '200':
          description: The updated preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPreferences' }
        default: { $ref: '../common.yaml#/components/responses/Failure' }
components:
  schemas:
    TimeBand:
      type: string
      description: Local hours 04–08, 08–12, 12–16, 16–22 and 22–04.
      enum: [earlyMorning, morning, afternoon, evening, night]
    Weights:
      type: object
      required: [light, cloud, rain, wind, temp]
      properties:
        light: { type: integer, minimum: 0, maximum: 10 }
        cloud: { type: integer, minimum: 0, maximum: 10 }
        rain: { type: integer, minimum: 0, maximum: 10 }
        wind: { type: integer, minimum: 0, maximum: 10 }
        temp: { type: integer, minimum: 0, maximum: 10 }
    Preferences:
      type: object
      required:
        - weights
        - idealCloudMin
        - idealCloudMax
        - maxWind
        - tempMin
        - tempMax
        - timeBands
        - nightWeight
        - moonIlluminationMax
      properties:
        weights: { $ref: '#/components/schemas/Weights' }
        idealCloudMin: { type: integer, minimum: 0, maximum: 100 }
        idealCloudMax: { type: integer, minimum: 0, maximum: 100 }
        maxWind: { type: number, format: double, minimum: 0, maximum: 50 }
        tempMin: { type: number, format: double, minimum: -60, maximum: 60 }
        tempMax: { type: number, format: double, minimum: -60, maximum: 60 }
        timeBands:
          type: array
          description: The times of day to recommend. Empty means any time.
          maxItems: 5
          uniqueItems: true
          items: { $ref: '#/components/schemas/TimeBand' }
        nightWeight: { type: integer, minimum: 0, maximum: 10 }
        moonIlluminationMax: { type: integer, minimum: 0, maximum: 100 }
    PreferenceChanges:
      type: object
      properties:
        weights: { $ref: '#/components/schemas/Weights' }
        idealCloudMin: { type: integer, minimum: 0, maximum: 100 }
        idealCloudMax: { type: integer, minimum: 0, maximum: 100 }
        maxWind: { type: number, format: double, minimum: 0, maximum: 50 }
        tempMin: { type: number, format: double, minimum: -60, maximum: 60 }
        tempMax: { type: number, format: double, minimum: -60, maximum: 60 }
        timeBands:
          type: array
          description: The times of day to recommend. Empty means any time.
          maxItems: 5
          uniqueItems: true
          items: { $ref: '#/components/schemas/TimeBand' }
        nightWeight: { type: integer, minimum: 0, maximum: 10 }
        moonIlluminationMax: { type: integer, minimum: 0, maximum: 100 }
    PreferencePresets:
      type: object
      required: [portrait, landscape, product, astro, drone, video]
      properties:
        portrait: { $ref: '#/components/schemas/Preferences' }
        landscape: { $ref: '#/components/schemas/Preferences' }
        product: { $ref: '#/components/schemas/Preferences' }
        astro: { $ref: '#/components/schemas/Preferences' }
        drone: { $ref: '#/components/schemas/Preferences' }
        video: { $ref: '#/components/schemas/Preferences' }
    UserPreferences:
      type: object
      description: >-
        `effective` is what scoring uses. It equals `stored` on Pro; on Free it has the stored
        weights and the other values of the shoot type's preset.
      required: [shootType, stored, effective, presets]
      properties:
        shootType: { $ref: '../common.yaml#/components/schemas/ShootType' }
        stored: { $ref: '#/components/schemas/Preferences' }
        effective: { $ref: '#/components/schemas/Preferences' }
        presets: { $ref: '#/components/schemas/PreferencePresets' }
    PreferencesUpdate:
      type: object
      properties:
        shootType: { $ref: '../common.yaml#/components/schemas/ShootType' }
        values: { $ref: '#/components/schemas/PreferenceChanges' }
