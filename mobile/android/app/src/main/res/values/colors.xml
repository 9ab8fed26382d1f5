<resources>
    <color name="brand">#006657</color>
    <color name="page">#F5F2ED</color>
</resources>
