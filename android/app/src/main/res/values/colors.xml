<resources>
    <color name="accent">#2563EB</color>
    <color name="window_background">#F9FAFB</color>
    <color name="bootsplash_background">#111827</color>
</resources>
