<resources>
    <color name="brand_indigo">#171A4A</color>
    <color name="accent">#2447F0</color>
    <color name="window_background">#F1F3F6</color>
</resources>
