<resources>
    <color name="launch_background">#FAF6EE</color>
    <color name="primary">#0B7A75</color>
</resources>
