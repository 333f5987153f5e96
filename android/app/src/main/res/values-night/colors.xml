<resources>
    <color name="primary">#F2C14E</color>
</resources>
