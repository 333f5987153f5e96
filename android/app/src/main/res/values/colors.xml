<resources>
    <color name="primary">#24375C</color>
    <color name="header">#24375C</color>
    <color name="accent">#F2C14E</color>
    <color name="on_accent">#16233F</color>
</resources>
