<resources>
    <color name="navy">#1A1A2E</color>
    <color name="periwinkle">#4C6DE8</color>
</resources>
