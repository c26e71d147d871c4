<!-- The bookmark of src/assets/logo.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.8"
        android:scaleY="1.8"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M14.5,8h11a2.5,2.5 0,0 1,2.5 2.5V32l-8,-5.5 -8,5.5V10.5A2.5,2.5 0,0 1,14.5 8zM17.6,15a2.4,2.4 0,1 0,4.8 0a2.4,2.4 0,1 0,-4.8 0z" />
    </group>
</vector>
