<resources>
    <color name="accent">#8AA0FF</color>
    <color name="window_background">#0B0E16</color>
</resources>
