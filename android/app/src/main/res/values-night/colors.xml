<resources>
    <color name="page">#151718</color>
    <color name="card">#1E2024</color>
    <color name="text_strong">#FFFFFF</color>
    <color name="text_quiet">#989DA4</color>
    <color name="action">#8DC28A</color>
</resources>
