<resources>
    <color name="accent">#93C5FD</color>
    <color name="window_background">#111827</color>
</resources>
